import { getBatteryLevelAsync } from 'expo-battery';

export async function batteryPercent(): Promise<number | undefined> {
  const level = await getBatteryLevelAsync();
  return level < 0 ? undefined : Math.round(level * 100);
}
