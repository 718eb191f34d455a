package account

// exportSection selects the rows of one table that are personal data of @user.
// It names each column, so that a secret or another person's data is never exported by default.
type exportSection struct {
	table, columns, condition string
}

// Work belongs to the site, so its author can export it only while they can still read that site.
const onReadableSite = " AND site_id IN (SELECT site_id FROM site_access WHERE user_id = @user)"

var exportSections = []exportSection{
	{"users", "id, email, display_name, role, language, plan_id, company_id, joined_company_at, created_at", "id = @user"},
	{"email_changes", "email, expires_at", "user_id = @user"},
	{"sessions", "created_at, last_used_at", "user_id = @user"},
	{"push_devices", "name, registered_at", "session_id IN (SELECT id FROM sessions WHERE user_id = @user)"},
	{
		"companies",
		"id, name, country, address, phone, email, website, registration_number, plan_id",
		"id = (SELECT company_id FROM users WHERE id = @user)",
	},
	{
		"orders",
		"number, holder_name, plan_id, monthly_price, currency, state, decline_reason, created_at, closed_at",
		"buyer_id = @user",
	},
	{"invitations", "kind, company_id, site_id, created_at, expires_at, accepted_at", "inviter_id = @user"},
	{
		"sites",
		`id, name, address, lat, lng, time_zone, length_m, width_m, height_m, location_factor, flash_density,
		alert_radius_km, inspection_radius_km, external_reference, created_at`,
		"owner_id = @user",
	},
	{"site_members", "site_id, role, created_at", "user_id = @user"},
	{
		"installations",
		`id, site_id, name, standard, type, maker, model, level, delta_t_us, mast_height_m, installed_on,
		counter_reading, components, note, last_inspection_on, next_inspection_on`,
		"site_id IN (SELECT id FROM sites WHERE owner_id = @user)",
	},
	{
		"inspections",
		"id, site_id, installation_id, date, kind, state, items, defects, instrument, note, earth_ohm, verdict, finished_at",
		"author_id = @user" + onReadableSite,
	},
	{
		"defects",
		"id, site_id, inspection_id, item_key, note, severity, state, opened_on, due_on, fixed_on, fix_note",
		"(assignee_id = @user OR fixed_by_id = @user)" + onReadableSite,
	},
	{"studies", "id, site_id, name, kind, calculation, created_at", "author_id = @user" + onReadableSite},
	{"reports", "id, site_id, state, title, number, revision, conclusion, published_at", "holder_id = @user"},
	{"documents", "id, site_id, name, size_bytes, created_at", "uploader_id = @user" + onReadableSite},
	{"report_recipients", "report_id", "user_id = @user"},
	{"alerts", "site_id, kind, created_at, read_at, emailed", "user_id = @user" + onReadableSite},
	{"alert_channels", "kind, is_push_enabled, is_email_enabled", "user_id = @user"},
	{"inbox_entries", "conversation_id, unread_count, active_at", "user_id = @user"},
	{"messages", "id, conversation_id, body, quote_request, report_id, sent_at, removed_at", "sender_id = @user"},
	{"message_photos", "id, message_id, created_at", "uploader_id = @user"},
	{"user_blocks", "blocked_id, created_at", "blocker_id = @user"},
	{"message_reports", "message_id, reason, comment, state, created_at", "reporter_id = @user"},
	{"suspensions", "reason, created_at", "user_id = @user"},
	{"moderation_log_entries", "action, created_at", "moderator_id = @user"},
}
