import { memo, useState } from 'react';
import { useT } from '../../i18n';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ControlRow from '../ControlRow';
import Dialog from '../Dialog';
import FigureEight from './FigureEight';

const ICONS = { low: 'warning-outline', medium: 'radio-outline', high: 'checkmark-circle-outline' };

/** The accuracy, and a sheet that opens when it falls to low and closes when it reaches high. */
function Calibration({ accuracy }) {
  const t = useT();
  // 'closed', 'open', or 'dismissed', after which only the button opens it.
  const [sheet, setSheet] = useState('closed');
  const [seenAccuracy, setSeenAccuracy] = useState(null);
  if (accuracy !== seenAccuracy) {
    setSeenAccuracy(accuracy);
    if (accuracy === 'low' && sheet === 'closed') setSheet('open');
    if (accuracy === 'high' && sheet === 'open') setSheet('closed');
  }

  const level = t(`qibla.accuracy.${accuracy}`);
  const dismiss = () => setSheet('dismissed');
  return (
    <Card flush>
      <ControlRow
        testID="qibla-accuracy"
        icon={ICONS[accuracy]}
        tone={accuracy === 'low' ? 'danger' : undefined}
        title={level}
      >
        <Button kind="secondary" label={t('qibla.calibrate')} onPress={() => setSheet('open')} />
      </ControlRow>
      {sheet === 'open' ? (
        <Dialog
          title={t('qibla.calibration')}
          message={t('qibla.calibration.how')}
          actions={[{ label: t('common.done'), onPress: dismiss }]}
          onClose={dismiss}
        >
          <FigureEight />
          <AppText role="status" variant="label" align="center">
            {level}
          </AppText>
        </Dialog>
      ) : null}
    </Card>
  );
}

export default memo(Calibration);
