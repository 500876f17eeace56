import { useT } from '../../i18n';
import { LANGUAGES, THEMES, useSettings } from '../../store/settings';
import ChipGroup from '../ChipGroup';
import SectionTitle from '../SectionTitle';

const languageOption = (t, value) => ({
  label: t(`language.${value}`),
  ...(value === 'ur' && { script: 'urdu', size: 16 }),
});

const CHOICES = {
  theme: { values: THEMES, option: (t, value) => ({ label: t(`theme.${value}`) }) },
  uiLang: { values: LANGUAGES, option: languageOption },
  translationLang: { values: LANGUAGES, option: languageOption },
};

/** The title and chips of one of the app's settings. */
export default function SettingChoice({ name }) {
  const t = useT();
  const chosen = useSettings((state) => state[name]);
  const { values, option } = CHOICES[name];
  const title = t(`settings.${name}`);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ChipGroup
        label={title}
        value={chosen}
        onChange={(value) => useSettings.setState({ [name]: value })}
        options={values.map((value) => ({
          value,
          testID: `${name}-${value}`,
          ...option(t, value),
        }))}
      />
    </>
  );
}
