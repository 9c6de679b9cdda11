import { type FC, Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Divider, Menu } from "react-native-paper";

export interface PopupMenuItem {
    label: string;
    icon?: string;
    isSelected?: boolean;
    hasDividerAbove?: boolean;
    onPress(): void;
}

interface PopupMenuProps {
    items: PopupMenuItem[];
    renderAnchor(openMenu: () => void): ReactNode;
}

/** Mounts the Menu only while it is open, because a Menu that is mounted hidden can close itself. */
export const PopupMenu: FC<PopupMenuProps> = ({ items, renderAnchor }) => {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const anchor = renderAnchor(() => setIsOpen(true));
    if (!isOpen) {
        return anchor;
    }
    const selectItem = (item: PopupMenuItem): void => {
        setIsOpen(false);
        item.onPress();
    };
    return (
        <Menu
            visible
            anchor={anchor}
            anchorPosition="bottom"
            overlayAccessibilityLabel={t("common.close")}
            contentStyle={{ borderRadius: 12 }}
            onDismiss={() => setIsOpen(false)}
        >
            {items.map((item) => (
                <Fragment key={item.label}>
                    {item.hasDividerAbove && <Divider />}
                    <Menu.Item
                        title={item.label}
                        accessibilityLabel={item.label}
                        accessibilityState={{ selected: item.isSelected }}
                        leadingIcon={item.icon}
                        trailingIcon={item.isSelected ? "check" : undefined}
                        onPress={() => selectItem(item)}
                    />
                </Fragment>
            ))}
        </Menu>
    );
};
