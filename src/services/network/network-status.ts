export type NetworkStatus = {
  /** False only when the device has no network connection. It sends no request and never rejects. */
  isOnline(): Promise<boolean>;
};
