import { useEffect, useRef, useState } from 'react';
import { useT } from '../../i18n';
import { locate } from '../../store/location';
import Button from '../Button';

/** Takes the place from the device. While it is still shown, `onResult` gets null or the failure. */
export default function LocateButton({ onResult, ...buttonProps }) {
  const t = useT();
  const [isLocating, setLocating] = useState(false);
  const report = useRef(null);

  useEffect(() => {
    report.current = onResult;
    return () => (report.current = null);
  }, [onResult]);

  async function press() {
    setLocating(true);
    const failure = await locate();
    setLocating(false);
    report.current?.(failure);
  }

  return (
    <Button
      testID="locate"
      icon="locate-outline"
      label={t(isLocating ? 'location.locating' : 'location.useDevice')}
      disabled={isLocating}
      onPress={press}
      {...buttonProps}
    />
  );
}
