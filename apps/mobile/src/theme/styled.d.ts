import "styled-components/native";
import type { AppTheme } from "./createTheme";

declare module "styled-components/native" {
    export interface DefaultTheme extends AppTheme {}
}
