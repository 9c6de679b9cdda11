import type { FC } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useTheme } from "styled-components/native";

/** A notebook with tally marks and a ticked coin. */
export const LedgerIllustration: FC = () => {
    const { colors, tagColors } = useTheme();
    return (
        <Svg
            aria-hidden
            width={176}
            height={144}
            viewBox="0 0 176 144"
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
        >
            <Circle cx={88} cy={72} r={70} fill={colors.secondaryContainer} />
            <Rect
                x={46}
                y={20}
                width={80}
                height={104}
                rx={10}
                fill={colors.card}
                stroke={colors.primary}
                strokeWidth={3}
            />
            <Path d="M40 42h12M40 62h12M40 82h12M40 102h12" stroke={colors.primary} strokeWidth={3} />
            <Path d="M72 40v30M83 40v30M94 40v30M105 40v30M65 64l47-18" stroke={colors.primary} strokeWidth={4} />
            <Path d="M66 88h40M66 102h26" stroke={colors.outline} strokeWidth={4} />
            <Circle
                cx={128}
                cy={108}
                r={21}
                fill={tagColors.warning.background}
                stroke={colors.warning}
                strokeWidth={3}
            />
            <Path d="M119 108l7 7 12-13" stroke={colors.warning} strokeWidth={4} />
        </Svg>
    );
};
