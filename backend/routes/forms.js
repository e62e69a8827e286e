import { MANAGERS } from "@towing/core/company/roles";
import { reference, requiredText } from "@towing/core/values/schemas";
import { listTemplateVersions, listWorkflowVersions, readTemplate } from "../services/forms.js";
import { list, read, write } from "./entries.js";

const oneTemplate = { templateId: reference("form") };
const oneService = { serviceType: requiredText("the service", 100) };

export const formRoutes = [
	write("createTemplate"),
	write("saveTemplateDraft"),
	write("publishTemplate"),
	write("archiveTemplate"),
	read("/templates/:templateId", MANAGERS, oneTemplate, readTemplate),
	list("/templates/:templateId/versions", MANAGERS, oneTemplate, listTemplateVersions),
	write("publishWorkflow"),
	list("/workflows/:serviceType/versions", MANAGERS, oneService, listWorkflowVersions),
];
