import { localizeWording } from '../../../rules/forms';
import { useFormPages, useTemplatePages } from '../../api/formsApi';
import { joinText } from '../../utils/joinText';
import { formType, templateType } from './recordTypes';

export const createTemplateSource = language => ({
  icon: templateType.icon,
  usePages: useTemplatePages,
  filters: { active: true },
  getLabel: template => localizeWording(template, language).name,
});

export const createFormSource = format => ({
  icon: formType.icon,
  usePages: useFormPages,
  filters: { voided: false },
  getLabel: form => joinText(form.name, form.clientName),
  getDetail: (form, t) =>
    joinText(t(`terms.statuses.${form.status}`), format.toDate(form.createdAt)),
});
