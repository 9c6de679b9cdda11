import type { CardFlag } from "@gigtally/core";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { IconText } from "./IconText";

interface DateFlagProps {
    flag: CardFlag;
    /** Already formatted. */
    date: string;
    variant?: "labelMedium" | "labelLarge";
}

export const DateFlag: FC<DateFlagProps> = ({ flag, date, variant = "labelMedium" }) => {
    const { t } = useTranslation();
    const isWarning = flag === "dueSoon";
    return (
        <IconText
            icon={isWarning ? "clock-outline" : "alert-circle-outline"}
            color={isWarning ? "warning" : "error"}
            variant={variant}
            text={`${t(`flags.${flag}`)} · ${date}`}
        />
    );
};
