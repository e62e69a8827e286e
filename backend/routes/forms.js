import { MANAGERS } from "@towing/core/company/roles";
import { reference, requiredText } from "@towing/core/values/schemas";
import { previewImport } from "../controllers/imports.js";
import { importBody } from "../middleware/bodies.js";
import { listTemplateVersions, listWorkflowVersions, readTemplate } from "../services/forms.js";
import { NO_INPUT, list, read, write } from "./entries.js";

const oneTemplate = { templateId: reference("form") };
const oneService = { serviceType: requiredText("the service", 100) };

export const formRoutes = [
	write("createTemplate"),
	{
		route: "POST /templates/import",
		roles: MANAGERS,
		body: importBody,
		schema: NO_INPUT,
		controller: previewImport,
	},
	write("saveTemplateDraft"),
	write("publishTemplate"),
	write("archiveTemplate"),
	read("/templates/:templateId", MANAGERS, oneTemplate, readTemplate),
	list("/templates/:templateId/versions", MANAGERS, oneTemplate, listTemplateVersions),
	write("publishWorkflow"),
	list("/workflows/:serviceType/versions", MANAGERS, oneService, listWorkflowVersions),
];
