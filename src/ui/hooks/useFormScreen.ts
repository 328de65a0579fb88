import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import * as v from 'valibot';

import { characterCount } from '../../domain/input/text';
import type { Words } from '../../i18n/words';
import { useWords } from './appContext';
import { useDialogs } from './useDialogs';
import { useTask } from './useTask';

/** For each field, the message to show under it, if there is one. */
export type FieldProblems<Values> = Partial<Record<keyof Values, string | null | false>>;

export function lengthProblem({ t }: Words, text: string, most: number): string | null {
  const length = characterCount(text.trim());
  return length > most ? t('form.tooLong', { most, length }) : null;
}

/** The rules live in the domain's parsers, which the assistant uses too. This only hands on their verdicts. */
const schemaOf = <Values extends FieldValues>(findProblems: (values: Values) => FieldProblems<Values>) =>
  v.pipe(
    v.custom<Values>(() => true),
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const input = dataset.value;
      for (const [key, message] of Object.entries(findProblems(input))) {
        if (message)
          addIssue({ message, path: [{ type: 'object', origin: 'value', input, key, value: input[key] }] });
      }
    }),
  );

/** A form that fills a screen. It saves once however often Save is tapped, and asks before dropping what was typed. */
export function useFormScreen<Values extends FieldValues>(
  initial: Values,
  findProblems: (values: Values) => FieldProblems<Values>,
) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const task = useTask();
  const finished = useRef(false);

  const { control, formState, handleSubmit, setValue, setError } = useForm<Values, unknown, Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: valibotResolver(schemaOf(findProblems)),
  });

  usePreventRemove(formState.isDirty, async ({ data }) => {
    const question = { title: t('form.discardTitle'), body: t('form.discardBody'), tone: 'error' } as const;
    if (finished.current || (await confirm(question, t('form.discard'), t('form.keepEditing'))))
      navigation.dispatch(data.action);
  });

  return {
    ...task,
    values: useWatch({ control }) as Values,
    // Reading the errors any earlier would make the first Save render the whole form before it writes.
    errorOf: (field: Path<Values>) =>
      formState.isSubmitted ? (formState.errors[field]?.message as string | undefined) : undefined,
    reject: (field: Path<Values>, message: string) => setError(field, { message }),

    set: <Name extends Path<Values>>(field: Name, value: PathValue<Values, Name>) =>
      setValue(field, value, { shouldDirty: true, shouldValidate: formState.isSubmitted }),

    submit(save: (values: Values) => Promise<unknown>) {
      if (!finished.current) void task.run(() => handleSubmit(save)());
    },

    close() {
      finished.current = true;
      // The first child's form has been replaced by the tabs already.
      if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
    },
  };
}
