import { authRoutes } from "./auth/routes";
import { directoryRoutes } from "./directory/routes";
import type { Route } from "./http/route";
import { masterRoutes } from "./masters/routes";
import { mediaRoutes } from "./media/routes";
import { orderRoutes } from "./orders/routes";
import { parcelRoutes } from "./packages/routes";
import { syncRoutes } from "./sync/routes";

/** Every call under /api, apart from the hosted sign-in page. */
export const ROUTES: Route[] = [
  ...authRoutes,
  ...parcelRoutes,
  ...mediaRoutes,
  ...orderRoutes,
  ...masterRoutes,
  ...directoryRoutes,
  ...syncRoutes,
];
