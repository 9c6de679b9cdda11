import { type LedgerSort, SORT_DIRECTIONS, SORT_FIELDS } from "@gigtally/core";
import { selectLedgerSort, settingsChanged } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { AppIconButton } from "../../components/AppButton";
import { createChoiceItems } from "../../components/choices";
import { PopupMenu } from "../../components/PopupMenu";
import { useAppDispatch, useAppSelector } from "../../hooks/store";

export const SortMenu: FC = () => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const sort = useAppSelector(selectLedgerSort);
    const changeSort = (changes: Partial<LedgerSort>): void => {
        dispatch(settingsChanged({ ledgerSort: { ...sort, ...changes } }));
    };
    const fieldItems = createChoiceItems({
        options: SORT_FIELDS,
        value: sort.field,
        getLabel: (field) => t(`fields.${field === "earnedDate" ? "date" : field}`),
        onChange: (field) => changeSort({ field }),
    });
    const directionItems = createChoiceItems({
        options: SORT_DIRECTIONS,
        value: sort.dir,
        getLabel: (dir) => t(`ledger.directions.${dir}`),
        onChange: (dir) => changeSort({ dir }),
    });
    return (
        <PopupMenu
            items={[...fieldItems, ...directionItems.map((item, index) => ({ ...item, hasDividerAbove: index === 0 }))]}
            renderAnchor={(openMenu) => <AppIconButton icon="sort" label={t("ledger.sort")} onPress={openMenu} />}
        />
    );
};
