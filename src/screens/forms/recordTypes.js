export const templateType = {
  path: '/form-templates',
  icon: 'file-document-multiple-outline',
};

export const formType = {
  name: 'form',
  path: '/forms',
  screens: { detail: 'Form', create: 'NewForm' },
  icon: 'file-document-edit-outline',
  reviewPermission: 'form-manage',
};

export const workflowType = {
  name: 'workflow',
  path: '/workflows',
  icon: 'file-sign',
  reviewPermission: 'form-manage',
};
