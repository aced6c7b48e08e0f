import { DEFAULT_FORMAT } from "@paper-tape/common/format/formatNumber";
import type { NumberFormat } from "@paper-tape/common/format/numberFormat";

import { randomId } from "@/device/randomId";
import { loadedSheet } from "@/state/sheets/library";
import type { SheetStore } from "@/state/sheets/sheet";

import { deleteLink, postLink, reachRelay } from "./relay";
import { digestOf, type LinkVersion, snapshotOf } from "./snapshots";
import { noteAnswer, noteUpload, requireStored, saveToLink } from "./sync";

const BLANK = { name: "-", lines: [], format: DEFAULT_FORMAT };

/** The token that stops a link is on disk before the link can exist. */
const storedOwnerToken = async (sheet: SheetStore): Promise<string> => {
  const known = sheet.getState().link;
  const ownerToken = known?.ownerToken ?? randomId() + randomId();
  // Without the id of a lost link, which would hide the new one from Stop.
  sheet.setState({ link: { ownerToken } });
  try {
    await requireStored();
    return ownerToken;
  } catch (error) {
    sheet.setState({ link: known });
    throw error;
  }
};

/** Makes the link, or finishes one whose answer was lost. */
export const createLink = async (
  sheet: SheetStore,
  format: NumberFormat,
): Promise<LinkVersion | undefined> => {
  // Asked first, so that a try made offline leaves no trace on the sheet.
  if (!sheet.getState().link) await reachRelay();
  const ownerToken = await storedOwnerToken(sheet);
  // A sheet that was deleted meanwhile could never stop its link.
  if (!loadedSheet(sheet.getState().id)) return undefined;

  const snapshot = snapshotOf(sheet.getState(), format);
  const digest = digestOf(snapshot);
  noteUpload(sheet, digest);
  const { linkId, editToken, version, holdsSnapshot } = await postLink({
    snapshot,
    ownerToken,
  });
  const link = { ownerToken, linkId, editToken };
  if (holdsSnapshot) {
    sheet.setState({ link });
    return void noteAnswer(sheet, version, digest);
  }
  // An earlier try made the link. Until it is edited, it holds only what we sent.
  sheet.setState({ link, base: { version: 1, digest: "" } });
  return saveToLink(sheet, format, link);
};

export const stopLink = async (sheet: SheetStore): Promise<void> => {
  const { link } = sheet.getState();
  if (!link) return;
  const { ownerToken } = link;
  // Repeating the request is the only way to learn an unanswered link's id.
  const linkId =
    link.linkId ?? (await postLink({ snapshot: BLANK, ownerToken })).linkId;
  await deleteLink(linkId, { ownerToken });
  sheet.setState({ link: undefined, base: undefined, unanswered: undefined });
};
