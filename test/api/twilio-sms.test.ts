import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { PermanentFailure } from '@ronde/server';
import twilio from 'twilio';
import { expect, onTestFinished, test } from 'vitest';
import { readEnvironment, twilioAccount } from '../../production/src/settings';
import { createTwilioSms } from '../../production/src/twilio-sms';

const ACCOUNT = { accountSid: 'AC123', authToken: 'secret', from: '+15145550100' };
const MESSAGE = { to: '+15145550101', text: 'SOS : Zoé\nÉtage 3' };

/** The real sender, with its requests turned towards a loopback server that gives this answer. */
async function senderAnswered(status, answer) {
  const requests = [];
  const http = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    requests.push({ path: request.url, authorization: request.headers.authorization, form });
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(answer));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void http.close());

  class LoopbackClient extends twilio.RequestClient {
    request(options) {
      const uri = `http://127.0.0.1:${http.address().port}${new URL(options.uri).pathname}`;
      return super.request({ ...options, uri });
    }
  }
  return { requests, sms: createTwilioSms(ACCOUNT, new LoopbackClient()) };
}

test('a message is posted to the account, from its number', async () => {
  const { sms, requests } = await senderAnswered(201, { sid: 'SM1', status: 'queued' });
  await sms.send(MESSAGE);
  expect(requests).toEqual([
    {
      path: '/2010-04-01/Accounts/AC123/Messages.json',
      authorization: `Basic ${btoa('AC123:secret')}`,
      form: { From: ACCOUNT.from, To: MESSAGE.to, Body: MESSAGE.text },
    },
  ]);
});

test.each([
  [400, true],
  [429, false],
  [503, false],
])('a %i keeps Twilio’s reason; final: %s', async (status, final) => {
  const { sms } = await senderAnswered(status, { code: 21211, message: 'Refused', status });
  const error = await sms.send(MESSAGE).catch((thrown) => thrown);
  expect([error.message, error instanceof PermanentFailure]).toEqual(['Refused', final]);
});

test('half of the settings are refused, and none means no SMS', () => {
  expect(twilioAccount(readEnvironment({}))).toBeNull();
  expect(() => twilioAccount(readEnvironment({ TWILIO_ACCOUNT_SID: 'AC123' }))).toThrow(
    'TWILIO_FROM',
  );
});
