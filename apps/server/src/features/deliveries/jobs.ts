import { onJob, PermanentFailure } from '../../jobs/job';
import { byMail, bySms } from './service';

function setUp<Channel>(channel: Channel | null): Channel {
  if (!channel) throw new PermanentFailure('not_set_up');
  return channel;
}

export const deliveryJobs = [
  onJob(byMail, ({ mailer }, mail) => setUp(mailer).send(mail)),
  onJob(bySms, ({ sms }, message) => setUp(sms).send(message)),
];
