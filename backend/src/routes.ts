import { authRoutes } from "./auth/routes";
import { directoryRoutes } from "./directory/routes";
import { healthRoutes } from "./http/health";
import { openApiRoute } from "./http/openApi";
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

const CALLS = [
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

/** Every call under /api, apart from the hosted sign-in page. */
export const ROUTES: Route[] = [...CALLS, openApiRoute(CALLS)];
