/** Inclusive bounds in milliseconds on the device's clock. */
export interface TimeRange {
  since: number;
  until: number;
}

interface UserDataHandlers {
  /** Deletes the device's data that was created within `range`, for a bulk history deletion. */
  deleteRange?: (range: TimeRange) => void;
  /** Deletes the device's copy of an account's data, when its session ends. */
  clearAccount?: (userId: string) => void;
  /** Returns the data that exists only on the device, by name, for "Export my data". */
  exportData?: () => Record<string, unknown>;
}

const registeredHandlers: UserDataHandlers[] = [];

/** A store that holds personal data calls this once, at module level. */
export function registerUserData(handlers: UserDataHandlers): void {
  registeredHandlers.push(handlers);
}

export function deleteUserDataInRange(range: TimeRange): void {
  registeredHandlers.forEach((handlers) => handlers.deleteRange?.(range));
}

export function clearAccountData(userId: string): void {
  registeredHandlers.forEach((handlers) => handlers.clearAccount?.(userId));
}

export function exportDeviceData(): Record<string, unknown> {
  return Object.assign({}, ...registeredHandlers.map((handlers) => handlers.exportData?.()));
}

export function isInRange(time: number, { since, until }: TimeRange): boolean {
  return time >= since && time <= until;
}
