import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createRightOfWay } from './right-of-way';

test('other work waits for both steps of an alert, even if one fails', async () => {
  const { take, give } = createRightOfWay();
  const order = [];
  const alert = take(Promise.reject(new Error('refused'))).catch(() =>
    take(
      setImmediate()
        .then(() => setImmediate())
        .then(() => order.push('alert')),
    ),
  );
  await give().then(() => order.push('upload'));
  await alert;
  expect(order).toEqual(['alert', 'upload']);
});

test('an alert that never ends holds nothing up for good', async () => {
  const { take, give } = createRightOfWay();
  void take(new Promise(() => {}));
  await expect(give()).resolves.toBeUndefined();
});
