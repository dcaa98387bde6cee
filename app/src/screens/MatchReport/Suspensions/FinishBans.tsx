import { bansEarned } from '@league/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Notice } from '../../../components/Feedback/Notice';
import { suspensionTexts as texts } from '../../../texts/rulings';
import { markAttendance } from '../model/edits';
import { squadsOf } from '../model/squads';
import type { StepProps } from '../model/steps';

/** Before the finish: who is suspended but ticked present, and the bans that the match brings. */
export const FinishBans = ({
  open,
  apply,
}: Omit<StepProps, 'goTo'>): ReactElement => {
  const { report, cardRecords, championship, nameOf } = open;
  const doubtful = Object.values(squadsOf(open))
    .flat()
    .filter(member => member.isSuspended && member.present);

  return (
    <>
      {doubtful.map(({ athlete: { id }, teamId }) => {
        const name = nameOf(id);
        // Taken off, since serving a ban is no absence.
        const takeOff = (): unknown =>
          apply(
            markAttendance(
              open,
              [{ athleteId: id, teamId, present: false, deleted: true }],
              texts.didNotPlay(name),
            ),
          );
        return report.athletes.has(id) ? (
          <Notice key={id} text={texts.playedAnyway(name)} className="mb-2" />
        ) : (
          <View key={id} className="mb-2">
            <Notice text={texts.stillPresent(name)} className="mb-2" />
            <Button
              variant="outline"
              label={texts.didNotPlay(name)}
              onPress={takeOff}
            />
          </View>
        );
      })}
      {bansEarned(report, cardRecords, championship).map(ban => (
        <Notice
          key={ban.athleteId}
          text={texts.ban(nameOf(ban.athleteId), ban)}
          className="mb-2"
        />
      ))}
    </>
  );
};
