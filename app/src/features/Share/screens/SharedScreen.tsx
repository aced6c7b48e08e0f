import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type FC, useId, useState } from "react";
import { ActivityIndicator } from "react-native-paper";

import { ActionButton } from "@/components/ActionButton";
import { Header } from "@/components/Header";
import { MessageCard } from "@/components/MessageCard";
import { Screen } from "@/components/Screen";
import { useFragment } from "@/device/useFragment";
import { t } from "@/translations/t";

import { LinkEditor } from "../components/LinkEditor";
import { LinkViewer } from "../components/LinkViewer";
import { openDraft } from "../services/drafts";
import { isProblem } from "../services/linkError";
import { editTokenIn } from "../services/linkUrl";
import { getLink } from "../services/relay";
import { useShareStyles } from "../styles/useShareStyles";

type OpenedLinkProps = { linkId: string; editToken: string | undefined };

const OpenedLink: FC<OpenedLinkProps> = ({ linkId, editToken }) => {
  const styles = useShareStyles();
  // Each opening loads the link afresh, and never under an editor's hands.
  const opening = useId();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["open", opening],
    queryFn: async () =>
      editToken
        ? { ...(await openDraft(linkId)), access: { linkId, editToken } }
        : { link: await getLink(linkId) },
  });

  if (data?.link) return <LinkViewer link={data.link} />;
  if (data) return <LinkEditor {...data} />;
  return (
    <>
      <Header title={t("share.shared.title")} />
      {isFetching || !error ? (
        <ActivityIndicator
          size="large"
          aria-label={t("general.loading")}
          style={styles.grow}
        />
      ) : isProblem(error, "gone") ? (
        <MessageCard
          icon="link-variant-off"
          title={t("share.shared.gone")}
          hint={t("share.shared.goneHint")}
        />
      ) : (
        <MessageCard
          icon="cloud-off-outline"
          title={t("share.shared.loadFailed")}
          hint={error.message}
        >
          <ActionButton
            mode="contained"
            onPress={() => refetch()}
            testID="shared-retry"
          >
            {t("general.retry")}
          </ActionButton>
        </MessageCard>
      )}
    </>
  );
};

type SharedScreenProps = StaticScreenProps<{
  linkId: string;
  fragment?: string;
}>;

export const SharedScreen: FC<SharedScreenProps> = ({ route: { params } }) => {
  const { linkId } = params;
  const editToken = editTokenIn(useFragment(params.fragment));

  // Following a link again, while it is on screen, loads it again.
  const [visit, setVisit] = useState({ params, number: 0 });
  if (visit.params !== params) setVisit({ params, number: visit.number + 1 });

  return (
    <Screen>
      <OpenedLink
        key={`${visit.number} ${editToken}`}
        linkId={linkId}
        editToken={editToken}
      />
    </Screen>
  );
};
