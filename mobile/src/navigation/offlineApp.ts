import { showToast } from '@/components/ui/toast';
import { t } from './strings';

/** Without the server there is nothing to fetch, and the running build carries on. */
const carryOn = (): void => undefined;

/** The saved copy of the page names the newest build's script. */
async function offerNewBuild(): Promise<void> {
  const running = document.querySelector('script[src]')!.getAttribute('src')!;
  const newest = await (await fetch('/index.html')).text();
  if (newest.includes(running)) return;
  showToast({ message: t('newBuild'), action: { label: t('reload'), onPress: () => location.reload() } });
}

async function lookForNewBuild(): Promise<void> {
  if (document.hidden) return;
  const registration = await navigator.serviceWorker.ready;
  await registration.update();
  // Until a build that is being saved takes over, the saved page may be older than the running one.
  if (!registration.installing && !registration.waiting) await offerNewBuild();
}

let started = false;

/** Has the browser keep the app, and looks for a new build whenever it comes back into view. Nothing reloads unasked. */
export function keepAppOnDevice(): void {
  // Browsers have service workers only over HTTPS and on their own machine.
  if (started || __DEV__ || !navigator.serviceWorker) return;
  started = true;
  navigator.serviceWorker.register('/sw.js').catch(carryOn);
  navigator.serviceWorker.addEventListener('controllerchange', () => offerNewBuild().catch(carryOn));
  document.addEventListener('visibilitychange', () => lookForNewBuild().catch(carryOn));
}
