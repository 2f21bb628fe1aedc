/** Whether the app and these bundled assets load with no signal. A development build gets them from Metro. */
export async function isStoredOffline(_assets: number[]): Promise<boolean> {
  return !__DEV__;
}

/** Nothing can go missing from a phone's app bundle. */
export async function storeOffline(_assets: number[]): Promise<void> {}
