import { advanceTime, pressButton, renderApp } from './render-app';

/** Longer than a whole download from the fake source. */
export const DOWNLOAD_DURATION_MS = 2000;

/** Opens Settings and downloads the sound pack from the fake source with `fault`. Returns the services. */
export async function renderAppAndDownloadPack(fault = 'none') {
  const services = await renderApp('/settings');
  services.downloadSource.setFault(fault);
  await pressButton('Download sound pack');
  await advanceTime(DOWNLOAD_DURATION_MS);
  return services;
}
