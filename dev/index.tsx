import { App } from "@gigtally/mobile/src/App";
import { registerRootComponent } from "expo";
import { type FC, Suspense, use } from "react";
import { Platform } from "react-native";
import { setUpBrowser } from "./setUpBrowser";
import { setUpPhone } from "./setUpPhone";

const servicesPromise = Platform.OS === "web" ? setUpBrowser() : Promise.resolve(setUpPhone());

const DevApp: FC = () => <App services={use(servicesPromise)} />;

registerRootComponent(() => (
    <Suspense>
        <DevApp />
    </Suspense>
));
