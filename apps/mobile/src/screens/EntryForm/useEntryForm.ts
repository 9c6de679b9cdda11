import {
    createDraftFromEntry,
    createEmptyDraft,
    createEntryDraftSchema,
    type DraftError,
    type Entry,
    type EntryDraft,
    type EntryFields,
    MAX_INTEGER_DIGITS,
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
} from "@gigtally/core";
import { selectDecimalSeparator, selectRefCurrency, selectToday } from "@gigtally/redux";
import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/store";

const LIMITS = { maxDigits: MAX_INTEGER_DIGITS, maxNameLength: MAX_NAME_LENGTH, maxNotesLength: MAX_NOTES_LENGTH };

export const getDraftErrorText = (t: TFunction, error: { message?: string } | undefined): string | undefined =>
    error && t(`entryForm.errors.${error.message as DraftError}`, LIMITS);

/** Returns the translated error of the field name in the surrounding FormProvider. */
export const useDraftErrorText = (name: keyof EntryDraft): string | undefined => {
    const { t } = useTranslation();
    return getDraftErrorText(t, useFormState<EntryDraft>().errors[name]);
};

/** initialEntry is null for a new entry. */
export const useEntryForm = (initialEntry: Entry | null): UseFormReturn<EntryDraft, unknown, EntryFields> => {
    const today = useAppSelector(selectToday);
    const refCurrency = useAppSelector(selectRefCurrency);
    const decimalSeparator = useAppSelector(selectDecimalSeparator);
    const [defaultValues] = useState(() =>
        initialEntry === null
            ? createEmptyDraft(today, refCurrency)
            : createDraftFromEntry(initialEntry, today, decimalSeparator)
    );
    const form = useForm({
        defaultValues,
        resolver: zodResolver(createEntryDraftSchema({ today, decimalSeparator, initialEntry })),
    });
    const { subscribe, trigger } = form;

    // Validates every field at the start and after each change: kind and currency decide whether the amount is valid.
    useEffect(() => {
        void trigger();
        return subscribe({ formState: { values: true }, callback: () => void trigger() });
    }, [subscribe, trigger]);

    return form;
};
