import { useRef, useState } from 'react';
import { translate, useT } from '../../i18n';
import { LANGUAGES } from '../../store/settings';
import { addCounter, updateCounter, useTasbih } from '../../store/tasbih';
import { counterName, LIMITS, readCounterForm } from '../../utils/tasbih/counter';
import FormDialog from '../FormDialog';
import TextField from '../TextField';

const USUAL_TARGET = 100;

/** Edits `counter`, or makes a new one when there is none. */
export default function CounterDialog({ counter, onClose }) {
  const t = useT();
  const counters = useTasbih((state) => state.counters);
  const initial = {
    name: counter ? counterName(t, counter) : '',
    target: String(counter?.target ?? USUAL_TARGET),
  };
  const [typed, setTyped] = useState(initial);
  const [triedToSave, setTriedToSave] = useState(false);
  const targetField = useRef(null);

  // A starting counter has a name in each language, and the interface's may change.
  const otherNames = counters
    .filter(({ id }) => id !== counter?.id)
    .flatMap((other) =>
      LANGUAGES.map((language) => counterName((key) => translate(language, key), other)),
    );
  const { values, errors } = readCounterForm(typed, otherNames);

  function save() {
    setTriedToSave(true);
    if (errors.name || errors.target) return;
    if (!counter) addCounter(values);
    else if (values.name === initial.name) updateCounter(counter.id, { target: values.target });
    else updateCounter(counter.id, { ...values, preset: undefined });
    onClose();
  }

  const fieldProps = (field) => ({
    testID: `counter-${field}`,
    label: t(`tasbih.${field}`),
    value: typed[field],
    error: triedToSave && errors[field] && t(errors[field], LIMITS),
    onChangeText: (text) => setTyped((fields) => ({ ...fields, [field]: text })),
  });

  return (
    <FormDialog
      title={t(counter ? 'tasbih.editTitle' : 'tasbih.new')}
      edited={typed.name !== initial.name || typed.target !== initial.target}
      save={{ testID: 'counter-save', onPress: save }}
      onClose={onClose}
    >
      <TextField
        {...fieldProps('name')}
        autoFocus={!counter}
        enterKeyHint="next"
        onSubmitEditing={() => targetField.current.focus()}
      />
      <TextField
        {...fieldProps('target')}
        ref={targetField}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={save}
      />
    </FormDialog>
  );
}
