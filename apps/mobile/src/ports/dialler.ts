export interface Dialler {
  /** Opens the device's dialler on a number. Rejects where the device has none. */
  dial: (number: string) => Promise<void>;
}
