// `listName` is a type's path, its list in the field data, and the prefix of its
// messages.
import {
  behaviorPatchSchema,
  goalPatchSchema,
  newBehaviorSchema,
  newGoalSchema,
} from '../../../../rules/schemas/goals';
import { behaviorAppearance, goalAppearance } from '../appearances';
import TargetFields from './TargetFields';

export const goalType = {
  listName: 'goals',
  titleField: 'outcome',
  appearance: goalAppearance,
  newSchema: newGoalSchema,
  patchSchema: goalPatchSchema,
  emptyValues: { outcome: '', measure: 'done', target: null },
  FieldsComponent: TargetFields,
};

export const behaviorType = {
  listName: 'behaviors',
  titleField: 'name',
  appearance: behaviorAppearance,
  newSchema: newBehaviorSchema,
  patchSchema: behaviorPatchSchema,
  emptyValues: { name: '' },
};
