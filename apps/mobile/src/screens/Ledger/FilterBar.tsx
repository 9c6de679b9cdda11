import { ENTRY_KINDS, ENTRY_STATUSES, type LedgerFilter } from "@gigtally/core";
import type { FC, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChip } from "../../components/ChoiceChip";
import { createChoiceItems } from "../../components/choices";
import { WrapRow } from "../../components/layout";
import { PopupMenu } from "../../components/PopupMenu";

interface FilterMenuProps<Value> {
    label: string;
    options: readonly Value[];
    value: Value | null;
    getLabel(option: Value): string;
    onChange(value: Value | null): void;
}

const FilterMenu = <Value,>({ label, options, value, getLabel, onChange }: FilterMenuProps<Value>): ReactNode => {
    const { t } = useTranslation();
    const getOptionLabel = (option: Value | null): string => (option === null ? t("ledger.any") : getLabel(option));
    return (
        <PopupMenu
            items={createChoiceItems({ options: [null, ...options], value, getLabel: getOptionLabel, onChange })}
            renderAnchor={(openMenu) => (
                <ChoiceChip
                    label={value === null ? label : getLabel(value)}
                    accessibilityLabel={`${label}: ${getOptionLabel(value)}`}
                    isSelected={value !== null}
                    trailingIcon="menu-down"
                    onPress={openMenu}
                />
            )}
        />
    );
};

export const FilterBar: FC<{ filter: LedgerFilter; onChange(filter: LedgerFilter): void }> = ({ filter, onChange }) => {
    const { t } = useTranslation();
    return (
        <WrapRow $rowGap={0}>
            <ChoiceChip
                label={t("ledger.all")}
                isSelected={filter.status === null && filter.kind === null}
                onPress={() => onChange({ ...filter, status: null, kind: null })}
            />
            <FilterMenu
                label={t("fields.status")}
                options={ENTRY_STATUSES}
                value={filter.status}
                getLabel={(status) => t(`statuses.${status}`)}
                onChange={(status) => onChange({ ...filter, status })}
            />
            <FilterMenu
                label={t("fields.kind")}
                options={ENTRY_KINDS}
                value={filter.kind}
                getLabel={(kind) => t(`kinds.${kind}`)}
                onChange={(kind) => onChange({ ...filter, kind })}
            />
        </WrapRow>
    );
};
