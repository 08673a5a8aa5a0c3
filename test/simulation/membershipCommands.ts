import { parseInvitationCode } from "@domain/sharing/parseInvitationCode";
import { selectProfile, selectUserId } from "@state/sharing/sharingSlice";
import { leaveList } from "@state/sharing/sharingThunks";

import type { Device } from "../sharing/startDevice";
import { unwrapResult } from "../sharing/startSharedList";
import type { Command, Simulation } from "./simulation";

export async function shareList(simulation: Simulation) {
  const url = await simulation.owner.runtime.sharing.createInvitationUrl(
    simulation.listId,
  );
  if (url.ok) simulation.invitationUrl = url.value;
}

export async function joinList({ invitationUrl }: Simulation, device: Device) {
  const profile = selectProfile(device.state);
  if (!profile) return;
  const { sharing } = device.runtime;
  const invitation = await sharing.previewInvitation(
    unwrapResult(parseInvitationCode(invitationUrl)),
  );
  if (invitation.ok && invitation.value)
    await sharing.joinList(invitation.value, profile.displayName);
}

/** None is awaited, so each overlaps the later steps of its schedule. */
export const MEMBERSHIP_COMMANDS = {
  shareList: (simulation) => void shareList(simulation),

  joinList: (simulation, device) => void joinList(simulation, device),

  removeParticipant({ owner, ownerPhones, listId, revokedDevices }, device) {
    if (ownerPhones.includes(device)) return;
    revokedDevices.add(device);
    void owner.runtime.sharing.removeParticipant(
      listId,
      selectUserId(device.state),
    );
  },

  stopOrLeave({ ownerPhones, devices, listId, edits, revokedDevices }, device) {
    if (ownerPhones.includes(device)) {
      for (const other of devices) revokedDevices.add(other);
      void device.runtime.sharing.stopSharing(listId);
    } else {
      for (const edit of edits)
        if (edit.device === device) edit.precedesLeaving = true;
      device.dispatch(leaveList(listId));
    }
  },
} satisfies Record<string, Command>;
