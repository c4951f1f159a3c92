package roster

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

// schoolState is the part of the database that a roster describes.
type schoolState struct {
	accounts []user.RosterAccount
	classes  []user.Class
	members  []user.ClassMember
	// activeTeacherIDs are the teachers with lessons that are live or yet to be held.
	activeTeacherIDs []uuid.UUID
}

// importPlan is the difference between a schoolState and a Roster.
type importPlan struct {
	accounts           []user.RosterAccount // new and changed ones, mentors first
	invitedAccounts    []user.User
	passwordChangedIDs []uuid.UUID
	newClasses         []user.Class
	addedMembers       []user.ClassMember
	removedMembers     []user.ClassMember
	summary            Summary
}

type planner struct {
	importPlan
	roster        Roster
	state         schoolState
	defaultLocale api.Locale
	problems      problemList

	accountsByEmail     map[string]user.RosterAccount
	classesByKey        map[string]user.Class
	classesBySimilarity map[string]user.Class
	classIDsByUserID    map[uuid.UUID][]uuid.UUID
}

// planImport compares roster with state. It returns an *InvalidError if they cannot be reconciled.
func planImport(roster Roster, state schoolState, defaultLocale api.Locale) (importPlan, error) {
	p := newPlanner(roster, state, defaultLocale)
	// Mentors come first, so that their students can refer to them.
	for _, role := range []api.Role{api.RoleMentor, api.RoleTeacher, api.RoleStudent} {
		for _, entry := range roster.Entries {
			if entry.Role == role {
				p.planEntry(entry)
			}
		}
	}
	p.checkFormerMentors()
	p.summary.IgnoredColumns = roster.IgnoredColumns
	p.summary.AbsentCount = len(p.accountsByEmail) - len(roster.Entries)
	p.summary.InvitationCount = len(p.invitedAccounts)
	return p.importPlan, p.problems.toError()
}

func newPlanner(roster Roster, state schoolState, defaultLocale api.Locale) *planner {
	p := &planner{
		roster:              roster,
		state:               state,
		defaultLocale:       defaultLocale,
		accountsByEmail:     map[string]user.RosterAccount{},
		classesByKey:        map[string]user.Class{},
		classesBySimilarity: map[string]user.Class{},
		classIDsByUserID:    map[uuid.UUID][]uuid.UUID{},
	}
	for _, account := range state.accounts {
		p.accountsByEmail[account.Email] = account
	}
	for _, class := range state.classes {
		p.indexClass(class)
	}
	for _, member := range state.members {
		p.classIDsByUserID[member.UserID] = append(p.classIDsByUserID[member.UserID], member.ClassID)
	}
	return p
}

func (p *planner) planEntry(entry Entry) {
	before, exists := p.accountsByEmail[entry.Email]
	if !exists {
		before = user.RosterAccount{ID: uuid.New(), Email: entry.Email, Locale: p.defaultLocale}
	}
	after := p.applyEntry(before, entry)
	p.accountsByEmail[entry.Email] = after
	if after != before {
		p.accounts = append(p.accounts, after)
	}
	if before.PasswordHash != "" && after.PasswordHash != before.PasswordHash {
		p.passwordChangedIDs = append(p.passwordChangedIDs, after.ID)
	}
	if !exists && after.PasswordHash == "" {
		p.invitedAccounts = append(p.invitedAccounts,
			user.User{ID: after.ID, Email: after.Email, DisplayName: after.DisplayName, Locale: after.Locale})
	}

	changedColumns := listChangedColumns(before, after)
	if p.planClasses(after.ID, entry) {
		changedColumns = append(changedColumns, columnClasses)
	}
	switch {
	case !exists:
		p.summary.CreatedCount++
	case len(changedColumns) > 0:
		p.summary.Updates = append(p.summary.Updates, Update{Email: entry.Email, Columns: changedColumns})
	default:
		p.summary.UnchangedCount++
	}
	if after.IsDeactivated {
		p.summary.DeactivatedCount++
	}
}

func (p *planner) applyEntry(account user.RosterAccount, entry Entry) user.RosterAccount {
	if account.Role == api.RoleTeacher && entry.Role != api.RoleTeacher && slices.Contains(p.state.activeTeacherIDs, account.ID) {
		p.problems.add(entry.Row, columnRole, `%s has unfinished lessons; run "klasno lessons reassign" first`, entry.Email)
	}
	account.DisplayName, account.Role = entry.Name, entry.Role
	if entry.Locale != "" && entry.Locale != account.RosterLocale {
		account.Locale, account.RosterLocale = entry.Locale, entry.Locale
	}
	if !account.HasOwnPassword {
		account.PasswordHash = cmp.Or(entry.PasswordHash, account.PasswordHash)
	}
	if p.roster.HasMentors || entry.Role != api.RoleStudent {
		account.MentorID = p.resolveMentor(entry)
	}
	return account
}

func (p *planner) resolveMentor(entry Entry) uuid.NullUUID {
	if entry.MentorEmail == "" {
		return uuid.NullUUID{}
	}
	mentor := p.accountsByEmail[entry.MentorEmail]
	if mentor.Role != api.RoleMentor {
		p.problems.add(entry.Row, columnMentorEmail, "%s is not a mentor in this file or in the school", entry.MentorEmail)
		return uuid.NullUUID{}
	}
	return uuid.NullUUID{UUID: mentor.ID, Valid: true}
}

// planClasses records the user's membership changes and reports whether there are any.
func (p *planner) planClasses(userID uuid.UUID, entry Entry) bool {
	if !p.roster.HasClasses && entry.Role == api.RoleStudent {
		return false
	}
	isChanged := false
	staleClassIDs := p.classIDsByUserID[userID]
	for _, name := range entry.Classes {
		classID := p.resolveClass(entry.Row, name).ID
		if index := slices.Index(staleClassIDs, classID); index >= 0 {
			staleClassIDs = slices.Delete(staleClassIDs, index, index+1)
		} else {
			p.addedMembers = append(p.addedMembers, user.ClassMember{ClassID: classID, UserID: userID})
			isChanged = true
		}
	}
	for _, classID := range staleClassIDs {
		p.removedMembers = append(p.removedMembers, user.ClassMember{ClassID: classID, UserID: userID})
	}
	return isChanged || len(staleClassIDs) > 0
}

// resolveClass returns the class with that name, and plans its creation if there is none.
func (p *planner) resolveClass(row int, name string) user.Class {
	if class, exists := p.classesByKey[getClassKey(name)]; exists {
		return class
	}
	if other, exists := p.classesBySimilarity[getSimilarityKey(name)]; exists {
		p.problems.add(row, columnClasses,
			"class %q is ambiguous: it looks like %q, but one has a Latin letter where the other has a Cyrillic one, "+
				"or other quotation marks; use one spelling", name, other.Name)
		return other
	}
	class := user.Class{ID: uuid.New(), Name: name}
	p.indexClass(class)
	p.newClasses = append(p.newClasses, class)
	p.summary.NewClassNames = append(p.summary.NewClassNames, name)
	return class
}

func (p *planner) indexClass(class user.Class) {
	p.classesByKey[getClassKey(class.Name)] = class
	p.classesBySimilarity[getSimilarityKey(class.Name)] = class
}

// checkFormerMentors refuses a role change that would leave students with a mentor who is not one.
func (p *planner) checkFormerMentors() {
	menteeCounts := map[uuid.UUID]int{}
	for _, account := range p.accountsByEmail {
		menteeCounts[account.MentorID.UUID]++
	}
	for _, entry := range p.roster.Entries {
		if count := menteeCounts[p.accountsByEmail[entry.Email].ID]; count > 0 && entry.Role != api.RoleMentor {
			p.problems.add(entry.Row, columnRole, "%s still mentors students (%d); change their mentor_email too", entry.Email, count)
		}
	}
}

func listChangedColumns(before, after user.RosterAccount) []string {
	var columns []string
	for column, isChanged := range map[string]bool{
		columnName:         before.DisplayName != after.DisplayName,
		columnRole:         before.Role != after.Role,
		columnMentorEmail:  before.MentorID != after.MentorID,
		columnLocale:       before.Locale != after.Locale,
		columnPasswordHash: before.PasswordHash != after.PasswordHash,
	} {
		if isChanged {
			columns = append(columns, column)
		}
	}
	slices.Sort(columns)
	return columns
}
