import { isApiError, type MergedEdits, mergeEdits, type MergeRule } from '@convoy/client';
import { OUTDATED } from '@convoy/contract';
import { t } from '@convoy/words';
import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { Conflict } from './ConflictSheet';
import { type Form, type FormOptions, type Saving, useSchemaForm } from './form';

/** A save is outdated only if another lands just before it, so this many in a row means something else is wrong. */
const MAX_TRIES = 3;

export interface EditedField<Value> extends MergeRule<Value> {
  label: string;
  /** Puts a value that is not text into words, for choosing between two. */
  describe?: (value: Value) => string;
}

export type EditedFields<Values> = { [Name in keyof Values]-?: EditedField<Values[Name]> };

interface Editor<Stored, Values extends FieldValues, Output> extends FormOptions<NoInfer<Values>, Stored> {
  schema: z.ZodType<Output, Values>;
  fields: EditedFields<NoInfer<Values>>;
  /** What is being edited, from `Latest`. Without it the form creates one. */
  stored: Stored | undefined;
  valuesOf: (stored: Stored | undefined) => NoInfer<Values>;
  load: (stored: Stored) => Promise<Stored>;
  create: (values: Output, saving: Saving) => Promise<Stored>;
  /** Gets only the fields that its user changed, and must send `latest`'s version with them. */
  update: (changes: Partial<Output>, latest: Stored, saving: Saving) => Promise<Stored>;
  /** Reloads the screens that show it. */
  refresh?: () => Promise<unknown>;
}

export interface EditForm<Values extends FieldValues, Output> extends Form<Values, Output> {
  conflict?: Conflict;
}

function pick<Whole>(whole: Whole, names: PropertyKey[]): Partial<Whole> {
  return Object.fromEntries(names.map((name) => [name, whole[name as keyof Whole]])) as Partial<Whole>;
}

/** A form for something that others, or another device, may change meanwhile. Their changes are never overwritten unasked. */
export function useEditForm<Stored, Values extends FieldValues, Output>(
  editor: Editor<Stored, Values, Output>,
): EditForm<Values, Output> {
  const { schema, fields, stored, valuesOf, load, create, update, refresh, release } = editor;
  /** What the user has seen and decided on, once there has been a conflict. */
  const settled = useRef<Stored>(undefined);
  const [conflict, setConflict] = useState<Conflict>();

  const showConflict = (latest: Stored, { values, clashes }: MergedEdits<Values>): void => {
    const theirs = valuesOf(latest);
    setConflict({
      clashes: clashes.map((name) => {
        const { label, describe = String }: EditedField<Values[keyof Values]> = fields[name];
        return { name: String(name), label, mine: describe(values[name]), theirs: describe(theirs[name]) };
      }),
      dismiss: () => setConflict(undefined),
      settle(keptNames) {
        const givenUp = clashes.filter((name) => !keptNames.includes(String(name)));
        settled.current = latest;
        setConflict(undefined);
        void release?.(pick(values, givenUp));
        form.reset(theirs);
        form.reset({ ...values, ...pick(theirs, givenUp) }, { keepDefaultValues: true });
        form.submit();
      },
    });
  };

  const saveOver = async (latest: Stored, saving: Saving, tries = 1): Promise<Stored> => {
    const base = settled.current ? valuesOf(settled.current) : (form.formState.defaultValues as Values);
    const merged = mergeEdits({ base, mine: form.getValues(), theirs: valuesOf(latest) }, fields);
    if (merged.clashes.length > 0) {
      showConflict(latest, merged);
      throw new Error(
        t('This was changed elsewhere while you were editing. Save again to choose what to keep.'),
      );
    }
    if (merged.changed.length === 0) return latest;
    try {
      return await update(pick(schema.parse(merged.values), merged.changed), latest, saving);
    } catch (error) {
      if (!isApiError(error) || error.code !== OUTDATED || tries === MAX_TRIES) throw error;
      return saveOver(await load(latest), saving, tries + 1);
    }
  };

  const form: Form<Values, Output> = useSchemaForm(
    schema,
    valuesOf(stored) as DefaultValues<Values>,
    async (values, saving) => {
      const result = await (stored ? saveOver(settled.current ?? stored, saving) : create(values, saving));
      await refresh?.();
      return result;
    },
    editor,
  );
  return { ...form, conflict };
}
