import { watchForeground } from '../services/appState';
import { watchNetwork } from '../services/network';
import { watchSuspension } from '../services/suspension';
import { seekLead } from '../services/tabs';
import { OUTDATED_CAUSES } from '../utils/downloads/errors';
import { useShelfChecked } from './books';
import { closeCatalog, openCatalog, refreshCatalog, useCatalog } from './catalog';
import {
  downloader,
  isLeading,
  shareProgress,
  useDownloadSettings,
  useJobs,
  useQueueConditions,
} from './downloads';
import { startFollowing } from './following';
import { useNetwork } from './network';

function applyNetworkRule() {
  const { online, metered } = useNetwork.getState();
  const { wifiOnly } = useDownloadSettings.getState();
  useQueueConditions.setState({ allowed: online && !(wifiOnly && metered), wifiOnly });
}

function takeUpUnfinished() {
  if (!isLeading()) return;
  downloader.followCatalog();
  downloader.retryPassingFailures();
}

function onForeground() {
  refreshCatalog();
  takeUpUnfinished();
}

function onNetworkChange(now, before) {
  applyNetworkRule();
  if (!now.online || (before.online && now.metered === before.metered)) return;
  if (useCatalog.getState().failure) refreshCatalog();
  takeUpUnfinished();
}

function onJobsChange(now, before) {
  const seemsOutdated = (job) =>
    OUTDATED_CAUSES.includes(job.error) && job !== before[job.volume.id];
  if (Object.values(now).some(seemsOutdated)) refreshCatalog();
}

function onCatalogChange(now, before) {
  if (now.books !== before.books && isLeading()) downloader.followCatalog();
}

/** Loads the catalog, checks the shelf and runs the queue. Returns a function that stops them. */
export function startLibrary() {
  const session = new AbortController();
  const stops = [
    startFollowing(),
    downloader.start(),
    shareProgress(),
    useNetwork.subscribe(onNetworkChange),
    useDownloadSettings.subscribe(applyNetworkRule),
    useJobs.subscribe(onJobsChange),
    useCatalog.subscribe(onCatalogChange),
    watchNetwork(useNetwork.setState),
    watchSuspension((suspended) => useQueueConditions.setState({ suspended })),
    watchForeground(onForeground),
  ];

  async function launch() {
    await openCatalog(session.signal);
    // If the files cannot be read the records stand, and opening a book reports the trouble.
    await downloader.reconcile().catch(() => {});
    if (session.signal.aborted) return;
    useShelfChecked.setState(true);
    stops.push(
      seekLead(() => {
        useQueueConditions.setState({ leading: true });
        takeUpUnfinished();
      }),
    );
  }
  launch();

  return () => {
    session.abort();
    useQueueConditions.setState(useQueueConditions.getInitialState());
    stops.forEach((stop) => stop());
    useShelfChecked.setState(false);
    closeCatalog();
  };
}
