import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** Opens a web page in the in-app browser, or in the device's own where there is none. False if neither can. */
export function openLink(url: string): Promise<boolean> {
  return openBrowserAsync(url, { windowFeatures: { noopener: true, noreferrer: true } })
    .catch(() => openURL(url))
    .then(
      () => true,
      () => false,
    );
}
