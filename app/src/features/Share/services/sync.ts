import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import { startState } from "@paper-tape/common/tape/state";

import { showNotice } from "@/state/notices";
import { duplicateSheet } from "@/state/sheets/actions";
import { deleteSheet } from "@/state/sheets/library";
import type { Sheet, SheetStore } from "@/state/sheets/sheet";
import { flushWrites } from "@/state/writeQueue";
import { t } from "@/translations/t";

import { LinkError } from "./linkError";
import { putLink } from "./relay";
import { digestOf, type LinkVersion, snapshotOf } from "./snapshots";

// A sheet and its link, kept in step in the same way for owner and editor.

export type LinkAccess = { linkId: string; editToken: string };

export type LinkStatus = "current" | "behind" | "ahead" | "diverged";

export const requireStored = async (): Promise<void> => {
  if (!(await flushWrites())) throw new LinkError("storage");
};

export const noteUpload = (sheet: SheetStore, digest: string): void =>
  sheet.setState(({ unanswered = [] }) => ({
    unanswered: [...new Set([...unanswered, digest])],
  }));

export const noteAnswer = (
  sheet: SheetStore,
  version: number,
  digest: string,
): void => sheet.setState({ base: { version, digest }, unanswered: undefined });

/** Whether the link holds something that came from this sheet. */
const isOwn = ({ base, unanswered }: Sheet, digest: string): boolean =>
  digest === base?.digest || Boolean(unanswered?.includes(digest));

/**
 * Whether the name or lines differ from the base. `ours` is the sheet's digest
 * in the user's format. A format is no work to keep, so the link's is tried too.
 */
const hasUnshared = (
  sheet: Sheet,
  ours: string,
  theirFormat: NumberFormat,
): boolean =>
  ours !== sheet.base?.digest &&
  digestOf(snapshotOf(sheet, theirFormat)) !== sheet.base?.digest;

/** `theirs` describes what the link holds. */
export const statusOf = (
  sheet: Sheet,
  format: NumberFormat,
  theirs: { digest: string; format: NumberFormat },
): LinkStatus => {
  const ours = digestOf(snapshotOf(sheet, format));
  if (ours === theirs.digest) return "current";
  if (isOwn(sheet, theirs.digest)) return "behind";
  return hasUnshared(sheet, ours, theirs.format) ? "diverged" : "ahead";
};

/** Sends the sheet to its link. Resolves to the other version on a conflict. */
export const saveToLink = async (
  sheet: SheetStore,
  format: NumberFormat,
  { linkId, editToken }: LinkAccess,
): Promise<LinkVersion | undefined> => {
  const snapshot = snapshotOf(sheet.getState(), format);
  const digest = digestOf(snapshot);
  let baseVersion = sheet.getState().base?.version ?? 0;
  noteUpload(sheet, digest);

  for (;;) {
    const answer = await putLink(linkId, { snapshot, editToken, baseVersion });
    const held = "snapshot" in answer ? digestOf(answer.snapshot) : digest;
    if (held === digest) return void noteAnswer(sheet, answer.version, digest);

    // An earlier upload of ours whose answer was lost is no conflict.
    const canGoOn =
      isOwn(sheet.getState(), held) && answer.version !== baseVersion;
    if (!canGoOn && "snapshot" in answer) return answer;
    baseVersion = answer.version;
  }
};

/** The fields of a sheet that shows exactly what a link holds. */
export const fieldsOf = ({
  snapshot,
  version,
}: LinkVersion): Pick<
  Sheet,
  "name" | "state" | "base" | "unanswered" | "updatedAt"
> => ({
  name: snapshot.name,
  state: startState(snapshot.lines),
  base: { version, digest: digestOf(snapshot) },
  unanswered: undefined,
  updatedAt: new Date().toISOString(),
});

/** A copy that is safely stored, whatever the free limit says. */
export const keepCopy = async (sheet: SheetStore): Promise<SheetStore> => {
  const copy = duplicateSheet(sheet.getState());
  try {
    await requireStored();
    showNotice(t("share.conflict.kept", { name: copy.getState().name }));
    return copy;
  } catch (error) {
    // Each further try would leave one more copy.
    await deleteSheet(copy.getState().id).catch(() => undefined);
    throw error;
  }
};

/** Shows the link's version. Resolves to the copy that keeps unshared lines. */
export const loadFromLink = async (
  sheet: SheetStore,
  format: NumberFormat,
  theirs: LinkVersion,
  isCopyWanted = false,
): Promise<SheetStore | undefined> => {
  const before = sheet.getState();
  const needsCopy =
    isCopyWanted ||
    hasUnshared(
      before,
      digestOf(snapshotOf(before, format)),
      theirs.snapshot.format,
    );
  const copy = needsCopy ? await keepCopy(sheet) : undefined;
  // Whatever was typed meanwhile is in no copy yet.
  if (sheet.getState().state.tape !== before.state.tape)
    return loadFromLink(sheet, format, theirs);

  const { lines, ...draftOf } = theirs.snapshot;
  sheet.setState({ ...fieldsOf(theirs), ...(before.draftOf && { draftOf }) });
  return copy;
};
