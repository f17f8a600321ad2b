import { authRoutes } from "./auth/routes";
import { directoryRoutes } from "./directory/routes";
import { healthRoutes } from "./http/health";
import type { Route } from "./http/route";
import { masterRoutes } from "./masters/routes";
import { mediaRoutes } from "./media/routes";
import { orderRoutes } from "./orders/routes";
import { parcelRoutes } from "./packages/routes";
import { companyRoutes } from "./company/routes";
import { reportRoutes } from "./reports/routes";
import { custodyRoutes } from "./custody/routes";
import { setupRoutes } from "./setup/routes";
import { syncRoutes } from "./sync/routes";

/** Every call under /api, apart from the hosted sign-in page. */
export const ROUTES: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...parcelRoutes,
  ...mediaRoutes,
  ...orderRoutes,
  ...masterRoutes,
  ...directoryRoutes,
  ...syncRoutes,
  ...setupRoutes,
  ...custodyRoutes,
  ...reportRoutes,
  ...companyRoutes,
];
