import { resolve } from "node:path";

// This file and the built bundle are equally deep, so the same paths serve both.
export const MIGRATIONS_DIR = resolve(import.meta.dirname, "../migrations");
export const WEB_BUILD_DIR = resolve(import.meta.dirname, "../../frontend/dist");
