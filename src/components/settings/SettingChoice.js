import { useT } from '../../i18n';
import { chooseTranslationLanguage } from '../../store/duas';
import { LANGUAGES, THEMES, useSettings } from '../../store/settings';
import CardGroup from '../CardGroup';
import ChipGroup from '../ChipGroup';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

const themes = (t) =>
  THEMES.map((value) => ({ value, label: t(`theme.${value}`), icon: THEME_ICONS[value] }));

const languages = (t) =>
  LANGUAGES.map((value) => ({
    value,
    label: t(`language.${value}`),
    script: value === 'ur' ? 'urdu' : 'latin',
  }));

const OPTIONS = { theme: themes, uiLang: languages, translationLang: languages };

/** Chooses one of the app's settings, by chips or else by `cards`. The caller gives it a title. */
export default function SettingChoice({ name, cards }) {
  const t = useT();
  const choice = {
    label: t(`settings.${name}`),
    options: OPTIONS[name](t).map((option) => ({ ...option, testID: `${name}-${option.value}` })),
    value: useSettings((state) => state[name]),
    onChange:
      name === 'translationLang'
        ? chooseTranslationLanguage
        : (value) => useSettings.setState({ [name]: value }),
  };
  return cards ? <CardGroup {...choice} /> : <ChipGroup fill {...choice} />;
}
