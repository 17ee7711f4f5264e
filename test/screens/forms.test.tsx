import { expect, jest, test } from '@jest/globals';
import { ApiError, UnreachableError } from '@ronde/client';
import { date, newUser, timeOfDay } from '@ronde/contract';
import { createI18n, TimeContext } from '@ronde/mobile/src/i18n';
import {
  DateField,
  DateRangeField,
  FormSheet,
  NumberField,
  PickerField,
  TextField,
  ThemeProvider,
  TimeField,
  useZodForm,
} from '@ronde/mobile/src/ui';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { z } from 'zod';

jest.useFakeTimers();

const TORONTO = { zone: [[0, -300]], now: () => Date.parse('2026-02-28T22:00:00-05:00') };

const schema = newUser.extend({
  hours: z.number().max(24).optional(),
  start: timeOfDay.optional(),
  firstDay: date.optional(),
});

function PersonSheet({ submit, onClose }) {
  const form = useZodForm({
    schema,
    defaults: { role: 'employee', email: '', displayName: '' },
    submit,
  });
  return (
    <FormSheet form={form} title="Person" submitLabel="Go" onClose={onClose}>
      <TextField form={form} name="displayName" label="Name" />
      <TextField form={form} name="email" label="E-mail" kind="email" />
      <TextField form={form} name="employeeCode" label="Code" />
      <NumberField form={form} name="hours" label="Hours" decimal />
      <TimeField form={form} name="start" label="Start" />
      <DateField form={form} name="firstDay" label="First day" />
    </FormSheet>
  );
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(50));

async function show(element, language = 'en') {
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <TimeContext value={TORONTO}>
        <ThemeProvider>{element}</ThemeProvider>
      </TimeContext>
    </I18nextProvider>,
  );
  await settle();
}

async function type(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

const rosa = { Name: 'Rosa', 'E-mail': 'rosa@example.com' };

test('the schema’s issues show in the user’s language, and go as they are mended', async () => {
  const submit = jest.fn();
  await show(<PersonSheet submit={submit} />, 'fr');
  await type({ 'E-mail': 'rosa@', Code: 'AB', Hours: '25', Start: '25h' });
  await press('Go');

  for (const message of [
    'Ce champ est obligatoire.',
    'Entrez une adresse courriel, comme nom@exemple.com.',
    'Un code compte 6 lettres ou chiffres.',
    'Entrez 24 ou moins.',
    'Entrez une heure, comme 22:00.',
  ])
    expect(screen.getByText(message)).toBeVisible();
  expect(submit).not.toHaveBeenCalled();

  await type({ Name: 'Rosa' });
  expect(screen.queryByText('Ce champ est obligatoire.')).toBeNull();
});

test('a double press submits once, with parsed values and without the blanks', async () => {
  const submit = jest.fn();
  await show(<PersonSheet submit={submit} />);
  await type({ Name: ' Rosa ', 'E-mail': 'Rosa@Example.com', Code: '', Hours: '7,5', Start: '' });
  await press('First day: Choose');
  await press('Next month');
  await press('Sunday, March 8, 2026', 'radio');
  const go = screen.getByRole('button', { name: 'Go' });
  act(() => {
    fireEvent.press(go);
    fireEvent.press(go);
  });
  await settle();

  expect(submit.mock.calls).toEqual([
    [
      {
        displayName: 'Rosa',
        email: 'rosa@example.com',
        role: 'employee',
        hours: 7.5,
        firstDay: '2026-03-08',
      },
    ],
  ]);
});

test('a failed save says why, keeps what was typed, and can be tried again', async () => {
  const submit = jest
    .fn()
    .mockRejectedValueOnce(new ApiError(409, { code: 'email_in_use', message: '', field: 'email' }))
    .mockRejectedValueOnce(
      new ApiError(409, { code: 'from_a_newer_server', message: 'No seats left.', field: 'role' }),
    )
    .mockRejectedValueOnce(new UnreachableError());
  await show(<PersonSheet submit={submit} />, 'fr');
  await type(rosa);

  for (const message of [/a déjà un compte/, 'No seats left.', /serveur est injoignable/]) {
    await press('Go');
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('rosa@example.com');
  }
  await press('Go');
  expect(screen.queryByText(/injoignable/)).toBeNull();
});

test('closing asks first only when something was typed', async () => {
  const onClose = jest.fn();
  await show(<PersonSheet onClose={onClose} />);
  await press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);

  await type(rosa);
  await press('Close');
  await press('Keep editing');
  expect(onClose).toHaveBeenCalledTimes(1);
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(2);
});

test.each([
  ['2200', '22:00'],
  ['22h', '22:00'],
  ['6 h 30', '06:30'],
  ['630', '06:30'],
  ['10 pm', '22:00'],
  ['12am', '00:00'],
  ['24:00', '00:00'],
  ['22:75', '22:75'],
])('the time "%s" becomes %s', async (typed, shown) => {
  await show(<PersonSheet />);
  await type({ Start: typed });
  fireEvent(screen.getByLabelText('Start'), 'blur');
  expect(screen.getByLabelText('Start')).toHaveDisplayValue(shown);
});

test('a picker finds a name typed without its accents', async () => {
  const onChange = jest.fn();
  const options = 'Ana Ben Linh Karim João Réjean Selam Oksana'
    .split(' ')
    .map((label) => ({ value: label, label }));
  await show(<PickerField label="Who" options={options} value={null} onChange={onChange} />);
  await press('Who: Choose');
  await type({ Search: 'rej' });
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  await press('Réjean', 'radio');
  expect(onChange).toHaveBeenCalledWith('Réjean');
});

test('a range counts from the organisation’s date, and takes its two days in either order', async () => {
  const onChange = jest.fn();
  await show(<DateRangeField label="Dates" value={null} onChange={onChange} />);
  await press('Dates: Choose');
  await press('Last month', 'radio');
  await press('Dates: Choose');
  await press('Friday, February 20, 2026', 'radio');
  await press('Tuesday, February 10, 2026', 'radio');
  expect(onChange.mock.calls).toEqual([
    [{ from: '2026-01-01', to: '2026-01-31' }],
    [{ from: '2026-02-10', to: '2026-02-20' }],
  ]);
});

test('a picker lists the room of the very number typed before those that only hold it', async () => {
  const options = ['A-304', '1304', '304', '1', '2', '3', '4', '5'].map((plate) => ({
    value: plate,
    plate,
    label: 'Office',
  }));
  const onChange = jest.fn();
  await show(<PickerField label="Room" options={options} value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Room/ }));
  await settle();
  fireEvent.changeText(screen.getByLabelText('Search'), '304');
  await settle();
  fireEvent.press(screen.getAllByRole('radio')[0]);
  expect(onChange).toHaveBeenCalledWith('304');
});
