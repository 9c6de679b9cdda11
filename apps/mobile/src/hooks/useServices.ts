import type { Services } from "@gigtally/core";
import { createContext, use } from "react";

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
    const services = use(ServicesContext);
    if (services === null) {
        throw new Error("useServices was called outside ServicesContext");
    }
    return services;
};
