import { EMPTY_LEDGER_FILTER, type Entry } from "@gigtally/core";
import { refreshRatesManually, selectHasEntries, selectLedgerEntries, selectLedgerSort } from "@gigtally/redux";
import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { type FC, useDeferredValue, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FAB } from "react-native-paper";
import { AppButton, AppIconButton } from "../../components/AppButton";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/fields/SearchField";
import { Column, ScreenScrollView } from "../../components/layout";
import { LedgerIllustration } from "../../components/LedgerIllustration";
import { Screen } from "../../components/Screen";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { SCREEN_PADDING } from "../../theme/metrics";
import { EntryCard } from "./EntryCard";
import { FilterBar } from "./FilterBar";
import { LedgerSummary } from "./LedgerSummary";
import { SortMenu } from "./SortMenu";

/** The bottom padding lets the last card scroll clear of the add button. */
const LIST_STYLE = { paddingHorizontal: SCREEN_PADDING, paddingBottom: 80 };

const renderEntry: ListRenderItem<Entry> = ({ item }) => <EntryCard entry={item} />;

export const LedgerScreen: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const [filter, setFilter] = useState(EMPTY_LEDGER_FILTER);
    const [isSearching, setIsSearching] = useState(false);
    const [isPullRefreshing, setIsPullRefreshing] = useState(false);
    const deferredFilter = useDeferredValue(filter);
    const entries = useAppSelector((state) => selectLedgerEntries(state, deferredFilter));
    const hasEntries = useAppSelector(selectHasEntries);
    const sort = useAppSelector(selectLedgerSort);
    const listRef = useRef<FlashListRef<Entry>>(null);

    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [sort, deferredFilter]);

    const openNewEntry = (): void => navigation.navigate("EntryForm");
    const toggleSearch = (): void => {
        setIsSearching(!isSearching);
        setFilter({ ...filter, query: "" });
    };
    const refreshRates = async (): Promise<void> => {
        setIsPullRefreshing(true);
        await dispatch(refreshRatesManually());
        setIsPullRefreshing(false);
    };

    if (!hasEntries) {
        return (
            <Screen title={t("tabs.Ledger")}>
                <ScreenScrollView>
                    <EmptyState icon={<LedgerIllustration />} title={t("ledger.empty")} message={t("ledger.emptyHint")}>
                        <AppButton mode="contained" icon="plus" label={t("ledger.addFirst")} onPress={openNewEntry} />
                    </EmptyState>
                </ScreenScrollView>
            </Screen>
        );
    }
    return (
        <Screen
            title={t("tabs.Ledger")}
            actions={
                <>
                    <AppIconButton
                        icon={isSearching ? "magnify-close" : "magnify"}
                        label={isSearching ? t("ledger.closeSearch") : t("ledger.search")}
                        onPress={toggleSearch}
                    />
                    <SortMenu />
                </>
            }
        >
            {isSearching && (
                <SearchField
                    autoFocus
                    label={t("ledger.searchHint")}
                    value={filter.query}
                    onChange={(query) => setFilter({ ...filter, query })}
                />
            )}
            <FlashList
                ref={listRef}
                testID="ledger-list"
                data={entries}
                renderItem={renderEntry}
                keyExtractor={(entry) => entry.id}
                contentContainerStyle={LIST_STYLE}
                // It would follow the first visible card through a new sort order.
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                refreshing={isPullRefreshing}
                onRefresh={refreshRates}
                ListHeaderComponent={
                    <Column $gap={4} style={{ paddingBottom: 4 }}>
                        {!isSearching && <LedgerSummary />}
                        <FilterBar filter={filter} onChange={setFilter} />
                    </Column>
                }
                ListEmptyComponent={
                    <EmptyState
                        icon="filter-remove-outline"
                        title={t("ledger.noMatch")}
                        message={t("ledger.noMatchHint")}
                    >
                        <AppButton
                            mode="contained-tonal"
                            label={t("ledger.clearFilters")}
                            onPress={() => setFilter(EMPTY_LEDGER_FILTER)}
                        />
                    </EmptyState>
                }
            />
            <FAB
                icon="plus"
                accessibilityLabel={t("entryForm.newTitle")}
                onPress={openNewEntry}
                style={{ position: "absolute", right: SCREEN_PADDING, bottom: SCREEN_PADDING }}
            />
        </Screen>
    );
};
