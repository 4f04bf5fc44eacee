import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScrollView} from '../../components/form/FormScrollView';
import {ListRow} from '../../components/ListRow';
import {Photo} from '../../components/Photo';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatCount} from '../../format/numbers';
import {joinDetails} from '../../format/text';
import {RADIUS, SPACING} from '../../theme';

/** Asks what to do with the stored `draft` when the screen opens for another post. */
export function DraftConflict({draft, onContinue, onDiscard}) {
  const {assets, poster, caption, taggedUsers} = draft;
  return (
    <Screen>
      <ScreenHeader title="New post" />
      <FormScrollView>
        <FormIntro
          title="You have an unfinished post"
          message="Preen keeps one draft at a time. Finish this one first, or discard it to post the look from your appointment."
        />
        <Card>
          <ListRow
            leading={
              <Photo uri={(poster ?? assets[0])?.uri} style={styles.cover} />
            }
            title={caption.trim() || 'No caption yet'}
            subtitle={joinDetails(
              poster ? 'Video' : formatCount(assets.length, 'photo'),
              ...taggedUsers.map(({handle}) => `@${handle}`),
            )}
            style={styles.row}
          />
        </Card>
      </FormScrollView>
      <ScreenFooter>
        <Button label="Continue draft" onPress={onContinue} />
        <Button
          variant="danger"
          label="Discard and start new"
          onPress={onDiscard}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.md},
  cover: {width: 80, height: 100, borderRadius: RADIUS.tag},
});
