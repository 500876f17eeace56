import { watchForeground } from '../services/appState';
import { watchNetwork } from '../services/network';
import { watchSuspension } from '../services/suspension';
import { seekLead } from '../services/tabs';
import { setShelfChecked } from './books';
import { closeCatalog, openCatalog, refreshCatalog, useCatalog } from './catalog';
import {
  downloader,
  fetchMissingIndexes,
  useDownloadSettings,
  useJobs,
  useQueueConditions,
} from './downloads';
import { useNetwork } from './network';
import { watchSearchedVolumes } from './search';

/** Failures that a catalog newer than ours would explain. */
const OUTDATED_CAUSES = ['missing', 'checksum', 'incomplete'];

function applyNetworkRule() {
  const { online, metered } = useNetwork.getState();
  const { wifiOnly } = useDownloadSettings.getState();
  useQueueConditions.setState({ allowed: online && !(wifiOnly && metered) });
}

function retryIndexes() {
  if (useQueueConditions.getState().leading) fetchMissingIndexes();
}

function catchUp() {
  if (useCatalog.getState().stale) refreshCatalog();
  retryIndexes();
}

function onNetworkChange(now, before) {
  applyNetworkRule();
  if (!now.online || (before.online && now.metered === before.metered)) return;
  if (useQueueConditions.getState().leading) downloader.retryConnectionFailures();
  catchUp();
}

function onJobsChange(now, before) {
  const seemsOutdated = ([id, job]) => job !== before[id] && OUTDATED_CAUSES.includes(job.error);
  if (Object.entries(now).some(seemsOutdated)) refreshCatalog();
}

/** Loads the catalog, checks the shelf and runs the queue. Returns a function that stops them. */
export function startLibrary() {
  const session = new AbortController();
  const stops = [
    useNetwork.subscribe(onNetworkChange),
    useDownloadSettings.subscribe(applyNetworkRule),
    useJobs.subscribe(onJobsChange),
    useCatalog.subscribe((now, before) => now.books !== before.books && retryIndexes()),
    watchSearchedVolumes(),
    watchNetwork(useNetwork.setState),
    watchSuspension((suspended) => useQueueConditions.setState({ suspended })),
    watchForeground(catchUp),
  ];

  async function launch() {
    await openCatalog(session.signal);
    // If the files cannot be read the records stand, and opening a book reports the trouble.
    await downloader.reconcile(useCatalog.getState().books).catch(() => {});
    if (session.signal.aborted) return;
    setShelfChecked(true);
    stops.push(
      seekLead(() => {
        useQueueConditions.setState({ leading: true });
        retryIndexes();
      }),
    );
  }
  launch();

  return () => {
    session.abort();
    useQueueConditions.setState(useQueueConditions.getInitialState());
    stops.forEach((stop) => stop());
    setShelfChecked(false);
    closeCatalog();
  };
}
