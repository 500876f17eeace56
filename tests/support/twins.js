// A bundler gives each of these its platform's twin.
export * as alertScheduler from '../../src/services/alertScheduler';
export * as audio from '../../src/services/audio';
export * as backButton from '../../src/services/backButton';
export * as fetching from '../../src/services/fetch';
export * as filePicker from '../../src/services/filePicker';
export * as files from '../../src/services/files';
export * as heading from '../../src/services/heading';
export * as network from '../../src/services/network';
export * as position from '../../src/services/position';
export * as sharing from '../../src/services/sharing';
export * as storage from '../../src/services/storage';
export * as suspension from '../../src/services/suspension';
export * as tabs from '../../src/services/tabs';
