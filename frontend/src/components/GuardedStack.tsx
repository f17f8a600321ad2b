import type { Module } from "@handtrail/domain";
import { Redirect, Stack } from "expo-router";
import type { ReactNode } from "react";
import { STACK_OPTIONS } from "../lib/navigation";
import { useProfile } from "../store/shift";

/** The layout of a route folder that is for one module's staff, or for admins. */
export function GuardedStack({ only }: { only: Module | "admin" }): ReactNode {
  const { user, modules } = useProfile();
  const allowed = only === "admin" ? user.role === "admin" : modules.includes(only);
  return allowed ? <Stack screenOptions={STACK_OPTIONS} /> : <Redirect href="/" />;
}
