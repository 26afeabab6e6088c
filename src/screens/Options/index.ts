import type {Screens} from '../../navigation/routes';
import {AnswersScreen} from './answers/AnswersScreen';
import {InvitationsScreen} from './invitations/InvitationsScreen';
import {EventOptionsScreen} from './options/EventOptionsScreen';
import {QuestionEditorScreen} from './questions/QuestionEditorScreen';
import {QuestionsScreen} from './questions/QuestionsScreen';
import {WaitlistScreen} from './waitlist/WaitlistScreen';

export const optionsScreens = {
  EventOptions: EventOptionsScreen,
  Questions: QuestionsScreen,
  QuestionEditor: QuestionEditorScreen,
  Answers: AnswersScreen,
  Waitlist: WaitlistScreen,
  Invitations: InvitationsScreen,
} satisfies Screens;
