package account

// exportSection selects the rows of one table that are personal data of @user.
// It names each column, so that a secret or another person's data is never exported by default.
type exportSection struct {
	table, columns, condition string
}

const (
	// Work belongs to the site, so its author can export it only while they can still read that site.
	isOnReadableSite      = "site_id IN (SELECT site_id FROM site_access WHERE user_id = @user)"
	isOnOwnedSite         = "site_id IN (SELECT id FROM sites WHERE owner_id = @user)"
	isOfOwnedInstallation = "installation_id IN (SELECT id FROM installations WHERE " + isOnOwnedSite + ")"
	siteColumns           = "site_id, (SELECT name FROM sites WHERE sites.id = site_id) AS site_name, "
)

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
		`id, name, address, lat, lng, location_precision, time_zone, length_m, width_m, height_m, location_factor,
		flash_density, alert_radius_km, inspection_radius_km, customer_name, customer_email, customer_phone,
		external_reference, created_at`,
		"owner_id = @user",
	},
	{"site_members", siteColumns + "role, created_at", "user_id = @user"},
	{
		"installations",
		siteColumns + `id, name, standard, equivalent_standard, standard_edition, type, maker, model, level, delta_t_us,
		mast_height_m, installed_on, inspection_interval_months, has_counter, has_surge_protector, has_radioactive_head,
		counter_reading, components, earth_test_points, photos, note, last_inspection_on, next_inspection_on, created_at`,
		isOnOwnedSite,
	},
	{"counter_readings", "installation_id, read_at, value, source", isOfOwnedInstallation},
	{
		"inspections",
		siteColumns + `id, installation_id, date, kind, state, items, defects, instrument, accompanied_by, note,
		earth_ohm, verdict, is_partial, finished_at`,
		isOnReadableSite + " AND (author_id = @user OR state = 'final' AND " + isOnOwnedSite + ")",
	},
	{
		"defects",
		siteColumns + `id, installation_id, inspection_id, item_key AS item, note, severity, state, photos, opened_on,
		due_on, fixed_on, fix_note, fix_photos`,
		isOnReadableSite + " AND (@user IN (assignee_id, fixed_by_id) OR " + isOnOwnedSite + ")",
	},
	{"photos", "site_id, id, created_at", isOnOwnedSite},
	{"studies", siteColumns + "id, name, kind, calculation, created_at", isOnReadableSite + " AND author_id = @user"},
	{"documents", siteColumns + "id, name, size_bytes, created_at", isOnReadableSite + " AND (uploader_id = @user OR " + isOnOwnedSite + ")"},
	{"sensors", siteColumns + "id, installation_id, name, device_eui, created_at, revoked_at", isOnOwnedSite},
	{"sensor_readings", "sensor_id, kind, read_at, value", "sensor_id IN (SELECT id FROM sensors WHERE " + isOnOwnedSite + ")"},
	{"site_events", siteColumns + "kind, occurred_at, is_simulated, details", isOnOwnedSite},
	{
		"strike_days",
		siteColumns + "day, source, is_simulated, strike_count, ground_strike_count, nearest_distance_m, peak_current_ka",
		isOnOwnedSite,
	},
	{
		"reports",
		"id, site_id, site_name, state, title, number, revision, conclusion, sha256, published_at",
		"id IN (SELECT report_id FROM report_grants WHERE grantee_id = @user)",
	},
	{"report_recipients", "report_id", "user_id = @user"},
	{"alerts", siteColumns + "kind, created_at, read_at, emailed", isOnReadableSite + " AND user_id = @user"},
	{"alert_channels", "kind, is_push_enabled, is_email_enabled", "user_id = @user"},
	{"inbox_entries", "conversation_id, unread_count, active_at", "user_id = @user"},
	{"messages", "id, conversation_id, body, quote_request, report_id, sent_at, removed_at", "sender_id = @user"},
	{"message_photos", "id, message_id, created_at", "uploader_id = @user"},
	{"user_blocks", "blocked_id, created_at", "blocker_id = @user"},
	{"message_reports", "message_id, reason, comment, state, created_at", "reporter_id = @user"},
	{"suspensions", "reason, created_at", "user_id = @user"},
	{"moderation_log_entries", "action, created_at", "moderator_id = @user"},
}
