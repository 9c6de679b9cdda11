import { type FC, type PropsWithChildren, type ReactNode, useState } from "react";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionBar } from "./ActionBar";
import { SCROLL_CONTENT_STYLE } from "./layout";

/** The room below the caret for the field's border and its error. */
const FIELD_CLEARANCE = 48;

/** Keeps the focused field and the actions above the keyboard. */
export const FormLayout: FC<PropsWithChildren<{ actions: ReactNode }>> = ({ actions, children }) => {
    const { bottom } = useSafeAreaInsets();
    const [actionBarHeight, setActionBarHeight] = useState(0);
    return (
        <>
            <KeyboardAwareScrollView
                bottomOffset={actionBarHeight - bottom + FIELD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                contentContainerStyle={SCROLL_CONTENT_STYLE}
            >
                {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView
                offset={{ opened: bottom }}
                onLayout={({ nativeEvent }) => setActionBarHeight(nativeEvent.layout.height)}
            >
                <ActionBar>{actions}</ActionBar>
            </KeyboardStickyView>
        </>
    );
};
