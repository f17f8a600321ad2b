import { type PhoneSetup, phoneSetupSchema } from "@handtrail/domain";
import bwip from "bwip-js/node";
import { route } from "../http/route";

async function phoneSetupFor(server: string): Promise<PhoneSetup> {
  if (!server.startsWith("https:")) return { server, qrImage: null };
  const png = await bwip.toBuffer({
    bcid: "qrcode",
    text: server,
    scale: 8,
    padding: 8,
    backgroundcolor: "ffffff",
  });
  return { server, qrImage: `data:image/png;base64,${png.toString("base64")}` };
}

export const setupRoutes = [
  route({
    method: "get",
    path: "/setup/phone",
    summary: "The server's address, and the QR code that gives it to a phone",
    access: "admin",
    reply: phoneSetupSchema,
    handle: ({ context }) => phoneSetupFor(context.settings.PUBLIC_URL),
  }),
];
