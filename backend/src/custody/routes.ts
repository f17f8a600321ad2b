import type { Route } from "../http/route";

export const custodyRoutes: Route[] = [];
