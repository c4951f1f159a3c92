package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"klasno/server/dev/accounts"
	"klasno/server/internal/api"
)

type class struct {
	id       uuid.UUID
	name     string
	students []Account
}

var (
	juniorClass = class{
		id:       accounts.DeriveID("7-А"),
		name:     "7-А",
		students: append([]Account{accounts.Student, accounts.SecondStudent}, accounts.SimulatedStudents...),
	}
	seniorClass = class{id: accounts.DeriveID("9-Б"), name: "9-Б", students: accounts.SeniorStudents}
)

func seedPeople(_ context.Context, school *School) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(accounts.Password), bcrypt.MinCost)
	if err != nil {
		return err
	}
	var users, classes, members []map[string]any
	addUsers := func(role api.Role, mentorID *uuid.UUID, people ...Account) {
		for _, person := range people {
			users = append(users, map[string]any{
				"id": person.ID, "email": person.Email, "display_name": person.DisplayName, "role": role,
				"locale": api.LocaleUk, "mentor_id": mentorID, "password_hash": string(passwordHash),
			})
		}
	}
	addUsers(api.RoleMentor, nil, accounts.Mentor)
	addUsers(api.RoleTeacher, nil, accounts.Teacher)
	addUsers(api.RoleTeacher, nil, accounts.SimulatedTeachers...)
	addUsers(api.RoleStudent, &accounts.Mentor.ID, juniorClass.students...)
	addUsers(api.RoleStudent, nil, seniorClass.students...)
	for _, class := range []class{juniorClass, seniorClass} {
		classes = append(classes, map[string]any{"id": class.id, "name": class.name})
		for _, student := range class.students {
			members = append(members, map[string]any{"class_id": class.id, "user_id": student.ID})
		}
	}

	for _, insert := range []struct {
		table string
		rows  []map[string]any
	}{{"users", users}, {"classes", classes}, {"class_members", members}} {
		if err := school.DB.Table(insert.table).Create(insert.rows).Error; err != nil {
			return fmt.Errorf("insert %s: %w", insert.table, err)
		}
	}
	return nil
}
