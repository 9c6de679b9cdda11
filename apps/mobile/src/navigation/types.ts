import type { ChipKind } from "@gigtally/core";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
    Ledger: undefined;
    Awaiting: undefined;
    Charts: undefined;
    Settings: undefined;
};

export type RootStackParamList = {
    FirstLaunch: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    EntryForm: { entryId: string } | undefined;
    CaseDetail: { entryId: string };
    ChipManager: { kind: ChipKind };
    Rates: undefined;
    Sync: undefined;
    Export: undefined;
    Paywall: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootStackParamList {}
    }
}
