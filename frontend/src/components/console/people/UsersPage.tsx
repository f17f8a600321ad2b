import { type ListedUser, ROLE_NAMES } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { userCalls } from "../../../api/company";
import { useRemoteList } from "../../../store/remote";
import { useProfile } from "../../../store/shift";
import { Button } from "../../Button";
import { optionsOf } from "../../Chips";
import { Pill } from "../../Pill";
import { ConsolePage } from "../ConsolePage";
import { DataTable } from "../DataTable";
import {
  FilterRow,
  NarrowingFilter,
  nothingMatches,
  SearchFilter,
  SiteFilter,
} from "../filters/FilterBoxes";
import { useFilters } from "../filters/useFilters";
import { AccessDialog } from "./AccessDialog";
import { UserDialog } from "./UserDialog";

function AccessPill({ user }: { user: ListedUser }): ReactNode {
  if (!user.active) return <Pill label="Deactivated" tone="warning" />;
  return user.sessionCount > 0 ? (
    <Pill label="Signed in" tone="good" />
  ) : (
    <Pill label="Signed out" tone="neutral" />
  );
}

export function UsersPage(): ReactNode {
  const { sites, user: me } = useProfile();
  const { values, control, clear, paging } = useFilters("query", "role", "siteId");
  const list = useRemoteList(["/users", values], (backend, cursor) =>
    backend.call(userCalls.list({ ...values, cursor })),
  );
  const [dialog, setDialog] = useState<ReactNode>();
  const close = (): void => setDialog(undefined);
  const edit = (user?: ListedUser): void => setDialog(<UserDialog user={user} onClose={close} />);
  return (
    <ConsolePage
      title="Users"
      subtitle="The staff who sign in. Those who only get parcels are under Employees."
      actions={<Button icon="person-add-outline" label="Invite user" onPress={edit} />}
    >
      <FilterRow>
        <SearchFilter label="Search users" {...control("query")} />
        <NarrowingFilter
          label="Role"
          all="All roles"
          options={optionsOf(ROLE_NAMES)}
          {...control("role")}
        />
        <SiteFilter {...control("siteId")} />
      </FilterRow>
      <DataTable<ListedUser>
        label="Users"
        list={list}
        paging={paging}
        blank={nothingMatches(clear)}
        columns={[
          {
            heading: "Name",
            share: 1.4,
            cell: ({ id, name }) => (id === me.id ? `${name} (you)` : name),
          },
          {
            heading: "Signs in with",
            share: 1.8,
            cell: ({ email, phone }) => [email, phone].filter(Boolean).join("\n"),
          },
          { heading: "Role", cell: ({ role }) => ROLE_NAMES[role] },
          { heading: "Site", cell: ({ siteId }) => sites.find(({ id }) => id === siteId)?.name },
          { heading: "Status", cell: (user) => <AccessPill user={user} /> },
        ]}
        buttons={[
          { icon: "create-outline", label: ({ name }) => `Edit ${name}`, onPress: edit },
          {
            icon: "ellipsis-horizontal-outline",
            label: ({ name }) => `Access for ${name}`,
            onPress: (user) => setDialog(<AccessDialog user={user} onClose={close} />),
          },
        ]}
      />
      {dialog}
    </ConsolePage>
  );
}
