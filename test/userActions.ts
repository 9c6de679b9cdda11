import { fireEvent, screen, within } from "@testing-library/react-native";
import { DatePickerModal } from "react-native-paper-dates";
import { advanceTime } from "./renderApp";

export const triggerEvent = async (element, eventName, ...eventArguments) => {
    fireEvent(element, eventName, ...eventArguments);
    await advanceTime();
};

const pressElement = (element) => triggerEvent(element, "press");

export const pressButton = (name, container = screen) => pressElement(container.getByRole("button", { name }));

export const pressText = (text) => pressElement(screen.getByText(text));

export const selectOption = (name, container = screen) => pressElement(container.getByRole("radio", { name }));

export const selectMenuItem = async (buttonName, itemName) => {
    await pressButton(buttonName);
    await pressElement(screen.getByRole("menuitem", { name: itemName }));
};

export const setSwitch = (name, value) => triggerEvent(screen.getByRole("switch", { name }), "valueChange", value);

export const enterText = (label, text) => triggerEvent(screen.getByLabelText(label), "changeText", text);

export const enterSearch = (placeholder, text) =>
    triggerEvent(screen.getByPlaceholderText(placeholder), "changeText", text);

export const openTab = (name) => {
    // Paper's bar ignores touches until it has a layout.
    fireEvent(screen.getByTestId("bottom-navigation-bar"), "layout", {
        nativeEvent: { layout: { width: 400, height: 80 } },
    });
    return pressElement(screen.getByTestId(`tab-${name}`));
};

export const openSetting = async (label) => {
    await openTab("Settings");
    await pressButton(new RegExp(`^${label}:`));
};

export const openNewEntry = () => pressButton(/^(Add your first case|New entry)$/);

export const openEditForm = async (entryName) => {
    await pressText(entryName);
    await pressButton("Edit");
};

/** The calendar needs a real layout, so this confirms the open picker directly. The browser tests tap a day. */
export const pickDate = async (label, date) => {
    await pressButton(new RegExp(`^${label}:`));
    await triggerEvent(screen.UNSAFE_getByType(DatePickerModal.type), "confirm", {
        date: new Date(`${date}T23:59:59`),
    });
};

export const pickCurrency = async (label, currency) => {
    await pressButton(new RegExp(`^${label}:`));
    await enterSearch("Search currencies", currency);
    await pressElement(within(screen.getByTestId("currency-list")).getByText(currency));
};

export const getTexts = (testID) => screen.queryAllByTestId(testID).map(({ props }) => props.children);

const getListIndex = (element) => element.props.index ?? getListIndex(element.parent);

/** In visual order. FlashList recycles its cells, so their order in the tree can differ. */
export const getEntryNames = () =>
    screen
        .queryAllByTestId("entry-name")
        .sort((left, right) => getListIndex(left) - getListIndex(right))
        .map(({ props }) => props.children);

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

export const expectNoText = (text) => expect(screen.queryByText(text)).toBeNull();
